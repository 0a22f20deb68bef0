<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">Загрузка…</string>
    <string name="service_title">Актуальные цены</string>
    <string name="service_resume">Нажмите, чтобы возобновить обновление цен</string>
    <string name="widget_set_up">Нажмите, чтобы настроить</string>
    <string name="widget_standard_label">Стандартный</string>
    <string name="widget_standard_description">Цена, изменение за 24 ч, максимум и минимум</string>
    <string name="widget_compact_label">Компактный</string>
    <string name="widget_compact_description">Одна цена в одну строку</string>
    <string name="widget_large_label">Большой график</string>
    <string name="widget_large_description">Свечи или линия. Нажмите, чтобы сменить интервал</string>
    <string name="widget_glass_label">Стекло</string>
    <string name="widget_glass_description">Цена на полупрозрачном стекле</string>
    <string name="widget_multi_coin_label">Несколько монет</string>
    <string name="widget_multi_coin_description">От двух до шести пар сразу</string>
    <string name="widget_top_volume_label">Топ по объёму</string>
    <string name="widget_top_volume_description">Пять самых торгуемых монет на бирже</string>
    <string name="widget_wallet_label">Кошелёк</string>
    <string name="widget_wallet_description">Стоимость портфеля и изменение за 24 ч</string>
    <string name="widget_portfolio_pro_label">Портфель</string>
    <string name="widget_portfolio_pro_description">Баланс и активы на двух страницах</string>
</resources>
