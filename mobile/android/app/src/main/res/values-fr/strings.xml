<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Chargement…</string>
    <string name="service_title">Cours en direct</string>
    <string name="service_resume">Appuyez pour reprendre les cours en direct</string>
    <string name="widget_set_up">Appuyez pour configurer</string>
    <string name="widget_standard_label">Standard</string>
    <string name="widget_standard_description">Cours, variation sur 24 h, plus haut et plus bas</string>
    <string name="widget_compact_label">Compact</string>
    <string name="widget_compact_description">Un cours sur une seule ligne</string>
    <string name="widget_large_label">Grand graphique</string>
    <string name="widget_large_description">Bougies ou courbe. Appuyez pour changer d’intervalle</string>
    <string name="widget_glass_label">Verre</string>
    <string name="widget_glass_description">Un cours sur du verre translucide</string>
    <string name="widget_multi_coin_label">Multi-cryptos</string>
    <string name="widget_multi_coin_description">De deux à six paires réunies</string>
    <string name="widget_top_volume_label">Top volumes</string>
    <string name="widget_top_volume_description">Les cinq cryptos les plus échangées d’une plateforme</string>
    <string name="widget_wallet_label">Solde</string>
    <string name="widget_wallet_description">La valeur de votre portefeuille et sa variation sur 24 h</string>
    <string name="widget_portfolio_pro_label">Portefeuille</string>
    <string name="widget_portfolio_pro_description">Votre solde et vos actifs sur deux pages</string>
</resources>
