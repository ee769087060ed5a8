<resources>
    <color name="app_primary">#8AD0E8</color>
    <color name="app_background">#101619</color>
</resources>
