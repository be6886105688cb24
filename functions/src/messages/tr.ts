import type { Messages } from './en';

export const tr: Messages = {
  priceDrop: {
    title: (product) => `Fiyat düştü: ${product}`,
    text: (price, target) => `Şimdi ${price}. Hedefiniz: ${target}.`,
  },
  signIn: {
    subject: 'Duemap giriş kodunuz',
    heading: 'Giriş kodunuz',
    instruction: (minutes) =>
      `Bu kodu Duemap’e girin. Tek kullanımlıktır ve ${minutes} dakika geçerlidir.`,
    footer: 'Bu kodu siz istemediyseniz bu e-postayı yok sayın. Kodu kimseyle paylaşmayın.',
  },
  reminder: {
    heading: 'Hatırlatmalarınız',
    instruction:
      'Ayrıntılar için Duemap’i açın. Adlar telefonunuzda kaldığı için bu e-postada yer almaz.',
    footer: 'Bu e-postayı Duemap’te e-posta hatırlatmalarını açtığınız için alıyorsunuz.',
    payments: {
      card: 'Kart son ödeme günü',
      loan: 'Kredi taksiti',
      line: 'Kredili hesap ödemesi',
      plan: 'Taksit ödemesi',
      subscription: 'Abonelik yenileniyor',
    },
    events: {
      checkStatement: 'Kart ekstrenizi kontrol edin',
      planEnd: 'Taksit planı bitiyor',
      trialEnd: 'Deneme süresi bitiyor',
      expiry: 'Puanların süresi doluyor',
    },
  },
  unsubscribe: {
    action: 'Abonelikten çık',
    confirm: {
      heading: 'E-posta hatırlatmaları durdurulsun mu?',
      text: 'Telefonunuzdaki bildirimler devam eder.',
    },
    done: {
      heading: 'E-posta hatırlatmaları kapalı',
      text: 'Yeniden açmak için Duemap’te tekrar giriş yapın.',
    },
    invalid: {
      heading: 'Bu bağlantı çalışmıyor',
      text: 'Son hatırlatmadaki bağlantıyı kullanın veya Duemap’te çıkış yapın.',
    },
  },
};
