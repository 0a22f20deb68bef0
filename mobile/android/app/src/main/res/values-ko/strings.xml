<?xml version="1.0" encoding="utf-8"?>
<!-- Machine-translated from values/strings.xml. -->
<resources>
    <string name="loading">불러오는 중…</string>
    <string name="service_title">실시간 시세</string>
    <string name="service_resume">탭하여 실시간 시세 재개</string>
    <string name="widget_set_up">탭하여 설정</string>
    <string name="widget_standard_label">기본</string>
    <string name="widget_standard_description">가격, 24시간 변동률, 고가, 저가</string>
    <string name="widget_compact_label">콤팩트</string>
    <string name="widget_compact_description">한 줄로 보는 가격</string>
    <string name="widget_large_label">대형 차트</string>
    <string name="widget_large_description">캔들 또는 라인. 탭하여 시간 간격 변경</string>
    <string name="widget_glass_label">글래스</string>
    <string name="widget_glass_description">반투명 유리 위에 표시되는 가격</string>
    <string name="widget_multi_coin_label">멀티 코인</string>
    <string name="widget_multi_coin_description">2~6개 페어를 한눈에</string>
    <string name="widget_top_volume_label">거래량 상위</string>
    <string name="widget_top_volume_description">거래소에서 가장 많이 거래되는 코인 5개</string>
    <string name="widget_wallet_label">지갑</string>
    <string name="widget_wallet_description">포트폴리오 가치와 24시간 변동률</string>
    <string name="widget_portfolio_pro_label">포트폴리오</string>
    <string name="widget_portfolio_pro_description">잔액과 보유 자산을 두 페이지로 표시</string>
</resources>
