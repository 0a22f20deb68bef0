<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">読み込み中…</string>
    <string name="service_title">ライブ価格</string>
    <string name="service_resume">タップしてライブ価格を再開</string>
    <string name="widget_set_up">タップして設定</string>
    <string name="widget_standard_label">標準</string>
    <string name="widget_standard_description">価格、24時間変動率、高値、安値</string>
    <string name="widget_compact_label">コンパクト</string>
    <string name="widget_compact_description">1つの価格を1行で表示</string>
    <string name="widget_large_label">大型チャート</string>
    <string name="widget_large_description">ローソク足またはライン。タップで時間足を切り替え</string>
    <string name="widget_glass_label">ガラス</string>
    <string name="widget_glass_description">半透明のガラスに価格を表示</string>
    <string name="widget_multi_coin_label">マルチコイン</string>
    <string name="widget_multi_coin_description">2〜6ペアをまとめて表示</string>
    <string name="widget_top_volume_label">出来高上位</string>
    <string name="widget_top_volume_description">取引所で最も取引されている5銘柄</string>
    <string name="widget_wallet_label">ウォレット</string>
    <string name="widget_wallet_description">ポートフォリオの評価額と24時間変動率</string>
    <string name="widget_portfolio_pro_label">ポートフォリオ</string>
    <string name="widget_portfolio_pro_description">残高と保有資産を2ページで表示</string>
</resources>
