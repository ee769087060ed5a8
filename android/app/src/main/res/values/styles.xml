<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the date and time dialogs and the text cursor. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/app_background</item>
        <!-- The bar under the status icons is dark in both themes. -->
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/petrol</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/wolf</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/petrol</item>
    </style>

</resources>
