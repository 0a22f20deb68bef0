<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="dismiss_target_margin">48dp</dimen>
    <dimen name="dismiss_target_size">64dp</dimen>
    <dimen name="widget_corner_radius">20dp</dimen>
    <dimen name="widget_tap_target_size">48dp</dimen>
</resources>
