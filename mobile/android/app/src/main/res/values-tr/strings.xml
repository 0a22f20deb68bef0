<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Yükleniyor…</string>
    <string name="service_title">Canlı fiyatlar</string>
    <string name="service_resume">Canlı fiyatları sürdürmek için dokunun</string>
    <string name="widget_set_up">Kurmak için dokunun</string>
    <string name="widget_standard_label">Standart</string>
    <string name="widget_standard_description">Fiyat, 24 saatlik değişim, en yüksek ve en düşük</string>
    <string name="widget_compact_label">Kompakt</string>
    <string name="widget_compact_description">Tek satırda tek fiyat</string>
    <string name="widget_large_label">Büyük grafik</string>
    <string name="widget_large_description">Mum veya çizgi. Zaman aralığını değiştirmek için dokunun</string>
    <string name="widget_glass_label">Cam</string>
    <string name="widget_glass_description">Yarı saydam cam üzerinde fiyat</string>
    <string name="widget_multi_coin_label">Çoklu coin</string>
    <string name="widget_multi_coin_description">İki ila altı parite bir arada</string>
    <string name="widget_top_volume_label">En yüksek hacim</string>
    <string name="widget_top_volume_description">Bir borsada en çok işlem gören beş coin</string>
    <string name="widget_wallet_label">Cüzdan</string>
    <string name="widget_wallet_description">Portföyünüzün değeri ve 24 saatlik değişimi</string>
    <string name="widget_portfolio_pro_label">Portföy</string>
    <string name="widget_portfolio_pro_description">Bakiyeniz ve varlıklarınız iki sayfada</string>
</resources>
