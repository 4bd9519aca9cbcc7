export const about = {
  title: 'Hakkında',
  tagline: 'Türkiye’deki elektrikli araç sürücülerinin yol\u00a0arkadaşı',
  version: 'Sürüm {{version}}',
  creditsTitle: 'Veri kaynakları',
  credits: {
    roads: { title: 'Yollar ve adresler', text: '© OpenStreetMap katkıcıları, ODbL' },
    places: { title: 'Yer adları', text: 'GeoNames, CC BY 4.0' },
    stations: { title: 'Şarj istasyonları', text: 'EPDK şarj istasyonları listesi' },
    terrain: {
      title: 'Yükseklik verisi',
      text: 'Mapzen Terrain Tiles: SRTM, GMTED2010 (USGS), ETOPO1 (NOAA), EU-DEM (Copernicus)',
    },
    map: { title: 'Harita', text: '© Mapbox, ©\u00a0OpenStreetMap' },
    catalogue: {
      title: 'Katalog',
      text: 'Markaların Türkiye fiyat listeleri, dolubatarya.com, EV Türkiye ve otomobil basını. Her modelin kaynakları kendi sayfasındadır.',
    },
    typeApprovals: { title: 'Tip onayları', text: 'ASTRA (İsviçre)\nVCA (Birleşik Krallık)' },
    vehicleDatabases: {
      title: 'Araç veri tabanları',
      text: 'Gaia EVDB, CC BY-SA 4.0\nVeldu Rafbíl (İzlanda), MIT\nKilowatt Open EV Data',
    },
    tariffs: {
      title: 'Şarj fiyatları',
      text: 'Operatörlerin açıkladığı ve sarjharitasi.tr’nin derlediği tarifeler. Her tarifenin tarihi istasyon sayfasında yazar.',
    },
  },
  privacyTitle: 'Kişisel verileriniz',
  privacy: {
    account: {
      title: 'Hesabınızda',
      text: 'E-posta adresiniz, şifrenizin geri döndürülemez biçimde şifrelenmiş hâli, ayarlarınız, araçlarınız ve fotoğrafları, şarj ve batarya kayıtlarınız ile hatırlatıcılarınız sunucumuzda saklanır. Başka kullanıcılar bunları göremez.',
    },
    reports: {
      title: 'Durum bildirimleriniz',
      text: 'Hesabınıza bağlı saklanır. Başkaları yalnızca durumu ve saatini görür.',
    },
    location: {
      title: 'Konumunuz',
      text: 'Rota planlamak ve yakındaki istasyonları bulmak için sunucuya gönderilir, hesabınıza kaydedilmez. Harita Mapbox’tan yüklenir; Mapbox, IP adresinizi ve baktığınız bölgeyi görür.',
    },
    phone: {
      title: 'Bu telefonda',
      text: 'Kayıtlarınızın çevrimdışı kopyası, gönderilmeyi bekleyen değişiklikler, son aradığınız yerler ve son yolculuğunuz tutulur. Çıkış yaptığınızda kayıtlarınız telefondan silinir.',
    },
    advertising: {
      title: 'Reklamlar',
      text: 'Kendi sunucumuzdan gelir ve herkese aynı gösterilir. Uygulama reklam ağı ya da takip aracı kullanmaz.',
    },
    deletion: {
      title: 'Hesabı silme',
      text: 'Aracım sekmesinden hesabınızı tüm verileriyle birlikte silebilirsiniz. Diğer telefonlarınızdaki kopyaların da silinebilmesi için yalnızca rastgele oluşturulmuş hesap kimliğiniz 180 gün saklanır.',
    },
  },
};
