<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Goldwick</string>
    <string name="loading">Loading…</string>
    <string name="service_title">Live prices</string>
    <string name="service_resume">Tap to resume live prices</string>
    <string name="widget_set_up">Tap to set up</string>
    <string name="widget_standard_label">Standard</string>
    <string name="widget_standard_description">Price, 24h change, high and low</string>
    <string name="widget_compact_label">Compact</string>
    <string name="widget_compact_description">One price on a single line</string>
    <string name="widget_large_label">Large chart</string>
    <string name="widget_large_description">Candles or a line. Tap to change the timeframe</string>
    <string name="widget_glass_label">Glass</string>
    <string name="widget_glass_description">A price on translucent glass</string>
    <string name="widget_multi_coin_label">Multi-coin</string>
    <string name="widget_multi_coin_description">Two to six pairs together</string>
    <string name="widget_top_volume_label">Top volume</string>
    <string name="widget_top_volume_description">The five most traded coins on an exchange</string>
    <string name="widget_wallet_label">Wallet</string>
    <string name="widget_wallet_description">Your portfolio’s value and 24h change</string>
    <string name="widget_portfolio_pro_label">Portfolio</string>
    <string name="widget_portfolio_pro_description">Your balance and holdings on two pages</string>
</resources>
