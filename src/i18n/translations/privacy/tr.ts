import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  lock: {
    name: 'Uygulama Kilidi',
    subtitle: 'Bir dakika ayrılınca kilitlenir',
    unavailable: 'Kullanmak için telefonunuzda parola belirleyin',
    title: 'Duemap kilitli',
    message: 'Yüzünüzü, parmak izinizi veya parolanızı kullanın.',
    unlock: 'Kilidi aç',
    prompt: 'Duemap kilidini aç',
    confirmPrompt: 'Siz olduğunuzu doğrulayın',
    turnedOff: 'Telefonda parola olmadığı için Uygulama Kilidi kapatıldı.',
  },
  backup: {
    title: 'Dışa aktar ve geri yükle',
    never: 'Henüz yedek yok',
    last: 'Son yedek: {{date}}',
    reason:
      'Kayıtlarınızın tek kopyası bu telefonda. Telefon kaybolursa hiçbir şey kaybetmemek için yedeği güvenli bir yere kaydedin.',
    create: 'Şimdi yedekle',
    progress: 'Yedek hazırlanıyor',
    note: 'Dışa aktarılan dosyalar şifrelenmez ve Gizlilik Modu’nda bile tüm tutarları gösterir.',
    tooLarge:
      'Yedek {{megabytes}} MB’ı aşıyor. Önce eski işlemleri tablo olarak dışa aktarıp silin.',
  },
  csv: {
    title: 'İşlemleri dışa aktar',
    subtitle: 'Tablolar için CSV dosyası',
    progress: 'Dosya hazırlanıyor…',
    empty: 'Henüz dışa aktarılacak işlem yok.',
    columns: {
      description: 'Açıklama',
      category: 'Kategori',
      account: 'Hesap',
      toAccount: 'Alıcı hesap',
    },
  },
  restore: {
    title: 'Yedeği geri yükle',
    subtitle: 'Önce içeriğini görürsünüz',
    reading: 'Dosya okunuyor…',
    sheetTitle: '{{date}} tarihli yedek',
    tables: {
      cards: 'Kartlar',
      loans: 'Krediler ve taksitler',
      subscriptions: 'Abonelikler',
      transactions: 'İşlemler',
      budgets: 'Bütçeler',
    },
    warning: 'Geri yükleme, Duemap’in bu telefondaki tüm verilerinin yerine geçer.',
    confirm: 'Değiştir ve geri yükle',
    progress: 'Geri yükleniyor',
    done: 'Yedek geri yüklendi',
    errors: {
      foreign: 'Bu dosya bir Duemap yedeği değil. Adı duemap-backup ile başlayan dosyayı seçin.',
      damaged: 'Bu yedek bozuk veya değiştirilmiş; hiçbir şey değişmedi. Başka bir kopya deneyin.',
      newer: 'Bu yedek daha yeni bir Duemap sürümüne ait. Uygulamayı güncelleyip yeniden deneyin.',
      oversized: 'Bu dosya {{megabytes}} MB’tan büyük; bir Duemap yedeği olamaz.',
      preferences: 'Kayıtlarınız geri yüklendi, ancak dil, bölge ve para birimi yüklenemedi.',
    },
  },
  deletion: {
    title: 'Tüm verileri sil',
    question: 'Her şey silinsin mi?',
    message:
      'Kayıtlarınız, ayarlarınız ve hatırlatıcılarınız bu telefondan, hesabınız da sunucumuzdan silinir. Geri alınamaz. Dışa aktardığınız yedekler yerinde kalır.',
    confirm: 'Her şeyi sil',
    pending:
      'Hesabınız, e-posta hatırlatıcılarınız ve fiyat alarmlarınız hâlâ sunucumuzda. Duemap çevrimiçi olur olmaz silinecekler.',
  },
  recovery: {
    database: {
      title: 'Verileriniz açılamadı',
      message:
        'Hiçbir şey silinmedi. Yer açın, Duemap’i güncelleyin ve yeniden deneyin. Yedeği geri yüklemeden önce dosyayı dışa aktarın.',
    },
    settings: {
      title: 'Ayarlarınız okunamadı',
      message:
        'Kayıtlarınız etkilenmedi. Ayarları sıfırlarsanız dil, bölge ve para birimi yeniden sorulur.',
    },
    export: 'Veri dosyasını dışa aktar',
    resetSettings: 'Ayarları sıfırla',
  },
  page: {
    title: 'Ne nerede saklanır',
    device: {
      title: 'Yalnızca bu telefonda',
      text: 'Kartlarınız, kredileriniz, abonelikleriniz, puanlarınız, hesaplarınız, işlemleriniz, bütçeleriniz, hedefleriniz ve kendi ürünleriniz. Duemap’te banka girişi, reklam veya analiz yoktur; bu kayıtların bulut yedeğine alınmamasını ister.',
    },
    outgoing: 'Telefondan çıkanlar',
    feed: {
      title: 'Fırsatlar ve kurlar',
      text: 'Kampanyaları getirmek için bölgeniz. Sunucu IP adresinizi görür; ürün görselleri mağazaların sitelerinden yüklenir.',
    },
    email: {
      title: 'Giriş yaparsanız e-posta hatırlatıcıları',
      text: 'Adresiniz, diliniz, bölgeniz ve her hatırlatıcının türü, tarihleri ve ödenecek tutarı. Adlar asla. Gizlilik Modu’nda tutar gönderilmez.',
    },
    alerts: {
      title: 'Açarsanız fiyat alarmları',
      text: 'İzlediğiniz ürünler ve hedef fiyatlar, diliniz, bölgeniz ve bu telefonun bildirim anahtarı.',
    },
    plan: {
      title: 'Satın alırsanız Pro veya Max',
      text: 'Mağaza makbuzu, paketiniz ve bitiş tarihi.',
    },
    exports: {
      title: 'Dışa aktardığınız dosyalar',
      text: 'Yalnızca gönderdiğiniz yere gider. Uygulamadan çıkınca Duemap geçici kopyayı siler.',
    },
    note: 'Diğer sekmesindeki Tüm verileri sil, her şeyi bu telefondan ve sunucudan kaldırır.',
  },
};
