<resources>
    <color name="petrol">#0B4F63</color>
    <color name="app_primary">#0B5A71</color>
    <color name="app_background">#F8FAFB</color>
</resources>
