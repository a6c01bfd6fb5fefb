<resources>
    <color name="accent">#74C7C4</color>
</resources>
