<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Cargando…</string>
    <string name="service_title">Precios en vivo</string>
    <string name="service_resume">Toca para reanudar los precios en vivo</string>
    <string name="widget_set_up">Toca para configurar</string>
    <string name="widget_standard_label">Estándar</string>
    <string name="widget_standard_description">Precio, cambio en 24 h, máximo y mínimo</string>
    <string name="widget_compact_label">Compacto</string>
    <string name="widget_compact_description">Un precio en una sola línea</string>
    <string name="widget_large_label">Gráfico grande</string>
    <string name="widget_large_description">Velas o línea. Toca para cambiar el intervalo</string>
    <string name="widget_glass_label">Cristal</string>
    <string name="widget_glass_description">Un precio sobre cristal translúcido</string>
    <string name="widget_multi_coin_label">Multimoneda</string>
    <string name="widget_multi_coin_description">De dos a seis pares juntos</string>
    <string name="widget_top_volume_label">Mayor volumen</string>
    <string name="widget_top_volume_description">Las cinco monedas más negociadas de un exchange</string>
    <string name="widget_wallet_label">Billetera</string>
    <string name="widget_wallet_description">El valor de tu cartera y su cambio en 24 h</string>
    <string name="widget_portfolio_pro_label">Cartera</string>
    <string name="widget_portfolio_pro_description">Tu saldo y tus activos en dos páginas</string>
</resources>
