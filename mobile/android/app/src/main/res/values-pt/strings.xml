<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Carregando…</string>
    <string name="service_title">Preços ao vivo</string>
    <string name="service_resume">Toque para retomar os preços ao vivo</string>
    <string name="widget_set_up">Toque para configurar</string>
    <string name="widget_standard_label">Padrão</string>
    <string name="widget_standard_description">Preço, variação em 24 h, máxima e mínima</string>
    <string name="widget_compact_label">Compacto</string>
    <string name="widget_compact_description">Um preço em uma única linha</string>
    <string name="widget_large_label">Gráfico grande</string>
    <string name="widget_large_description">Velas ou linha. Toque para mudar o intervalo</string>
    <string name="widget_glass_label">Vidro</string>
    <string name="widget_glass_description">Um preço sobre vidro translúcido</string>
    <string name="widget_multi_coin_label">Multimoedas</string>
    <string name="widget_multi_coin_description">De dois a seis pares juntos</string>
    <string name="widget_top_volume_label">Maior volume</string>
    <string name="widget_top_volume_description">As cinco moedas mais negociadas de uma corretora</string>
    <string name="widget_wallet_label">Carteira</string>
    <string name="widget_wallet_description">O valor do seu portfólio e a variação em 24 h</string>
    <string name="widget_portfolio_pro_label">Portfólio</string>
    <string name="widget_portfolio_pro_description">Seu saldo e seus ativos em duas páginas</string>
</resources>
