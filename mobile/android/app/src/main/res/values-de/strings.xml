<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Wird geladen…</string>
    <string name="service_title">Live-Kurse</string>
    <string name="service_resume">Tippen, um Live-Kurse fortzusetzen</string>
    <string name="widget_set_up">Zum Einrichten tippen</string>
    <string name="widget_standard_label">Standard</string>
    <string name="widget_standard_description">Kurs, 24-h-Änderung, Hoch und Tief</string>
    <string name="widget_compact_label">Kompakt</string>
    <string name="widget_compact_description">Ein Kurs in einer Zeile</string>
    <string name="widget_large_label">Großer Chart</string>
    <string name="widget_large_description">Kerzen oder Linie. Tippen wechselt das Intervall</string>
    <string name="widget_glass_label">Glas</string>
    <string name="widget_glass_description">Ein Kurs auf durchscheinendem Glas</string>
    <string name="widget_multi_coin_label">Multi-Coin</string>
    <string name="widget_multi_coin_description">Zwei bis sechs Paare auf einen Blick</string>
    <string name="widget_top_volume_label">Top-Volumen</string>
    <string name="widget_top_volume_description">Die fünf meistgehandelten Coins einer Börse</string>
    <string name="widget_wallet_label">Wallet</string>
    <string name="widget_wallet_description">Portfoliowert und 24-h-Änderung</string>
    <string name="widget_portfolio_pro_label">Portfolio</string>
    <string name="widget_portfolio_pro_description">Guthaben und Bestände auf zwei Seiten</string>
</resources>
