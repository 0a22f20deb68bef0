<?xml version="1.0" encoding="utf-8"?>
<!-- Each colour equals the token of the same name in theme/index.ts. -->
<resources>
    <color name="accent">#D6A832</color>
    <color name="background">#050505</color>
    <color name="border">#2A2D33</color>
    <color name="negative">#F05A5A</color>
    <color name="surface">#14161B</color>
    <color name="text_primary">#F4F7F8</color>
    <color name="text_secondary">#8F9EA3</color>
</resources>
