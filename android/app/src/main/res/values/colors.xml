<resources>
    <color name="bootsplash_background">#0A0A0B</color>
    <color name="accent">#1F6F70</color>
</resources>
