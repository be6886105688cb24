import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'E-posta hatırlatıcıları',
  address: {
    heading: 'Hatırlatıcılar gelen kutunuzda',
    message: 'Şifresiz, 6 haneli kodla giriş yapın. Duemap’in geri kalanı hesapsız çalışır.',
    label: 'E-posta',
    placeholder: 'ad@example.com',
    send: 'Kod gönder',
  },
  disclosure: {
    sentTitle: 'Bu telefondan çıkanlar',
    sent: 'Adresiniz, diliniz ve bölgeniz. Her e-posta hatırlatıcısı için kalemin türü, tarihleri ve ödenecek tutar. Gizlilik Modu tutarı göndermez.',
    keptTitle: 'Burada kalanlar',
    kept: 'Adlar, bakiyeler, limitler, kart numaraları ve tüm işlemler.',
  },
  code: {
    heading: 'Gelen kutunuza bakın',
    message: '{{email}} adresine gönderilen kodu girin. Kod {{minutes}} dakika geçerlidir.',
    label: '6 haneli kod',
    verify: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod yolda',
    changeAddress: 'Adresi değiştir',
  },
  errors: {
    address: 'ad@example.com gibi bir adres girin',
    wrongCode: 'Kod yanlış. Son e-postaya bakıp tekrar deneyin.',
    expiredCode: 'Kodun süresi doldu veya çok kez denendi. Yeni kod isteyin.',
    rateLimited: 'Şimdilik çok fazla deneme yapıldı. Bir saat sonra tekrar deneyin.',
    unreachable:
      'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edip tekrar deneyin. Uygulamanın geri kalanı çalışır.',
    refused:
      'Giriş şu anda çalışmıyor. Daha sonra tekrar deneyin. Uygulamanın geri kalanı çalışır.',
  },
  signedInAs: 'Giriş yapılan hesap',
  chooseItems: 'E-posta gönderecek kalemleri seçin',
  status: {
    pending: 'Değişiklikler sunucuya ulaşana kadar e-postalar güncel olmayabilir.',
    unsubscribed:
      'Abonelikten çıktığınız için e-posta gönderilmiyor. Yeniden başlatmak için yeni bir kod onaylayın.',
    resubscribe: 'Kod gönder',
    withoutEmail: 'E-postasız hatırlatıcılar: {{number}}',
    addEmail: 'Tümüne ekle',
  },
  planNotice:
    'Ücretli paketiniz de bu telefondan kalkar; satın alımları geri yükleyerek geri alabilirsiniz.',
  signOut: {
    label: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'E-postalar durur ve hatırlatıcılarınız sunucudan silinir. Bildirimler ve bu telefondaki her şey kalır.',
    done: 'Çıkış yapıldı. Artık e-posta gönderilmeyecek.',
    failed:
      'E-postaları durdurmak için sunucuya ulaşılamadı, oturumunuz açık. Çevrimiçiyken tekrar deneyin.',
  },
  deleteAccount: {
    label: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Adresiniz, e-posta hatırlatıcılarınız ve fiyat alarmlarınız sunucudan kalıcı olarak silinir. Bu telefondaki her şey kalır. Mağaza aboneliği iptal olmaz.',
    done: 'Hesabınız silindi',
    failed: 'Sunucuya ulaşılamadı, hesabınız silinmedi. Çevrimiçiyken tekrar deneyin.',
  },
};
