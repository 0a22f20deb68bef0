<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">加载中…</string>
    <string name="service_title">实时价格</string>
    <string name="service_resume">点按以恢复实时价格</string>
    <string name="widget_set_up">点按以设置</string>
    <string name="widget_standard_label">标准</string>
    <string name="widget_standard_description">价格、24 小时涨跌幅、最高价和最低价</string>
    <string name="widget_compact_label">紧凑</string>
    <string name="widget_compact_description">单行显示一个价格</string>
    <string name="widget_large_label">大图表</string>
    <string name="widget_large_description">K 线或折线，点按可切换周期</string>
    <string name="widget_glass_label">玻璃</string>
    <string name="widget_glass_description">在半透明玻璃上显示价格</string>
    <string name="widget_multi_coin_label">多币种</string>
    <string name="widget_multi_coin_description">同时显示 2 至 6 个交易对</string>
    <string name="widget_top_volume_label">成交额榜</string>
    <string name="widget_top_volume_description">交易所成交额最高的五个币种</string>
    <string name="widget_wallet_label">钱包</string>
    <string name="widget_wallet_description">投资组合总值和 24 小时涨跌幅</string>
    <string name="widget_portfolio_pro_label">投资组合</string>
    <string name="widget_portfolio_pro_description">分两页显示余额和持仓</string>
</resources>
