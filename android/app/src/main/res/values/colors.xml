<!-- Each value equals the member of COLORS with the same name in src/styles/tokens.js. -->
<resources>
    <color name="background">#0B1016</color>
    <color name="primary">#4CC9E6</color>
    <color name="surface">#121922</color>
</resources>
