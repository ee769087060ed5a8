<!-- Made by npm run assets. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="54" android:scaleX="0.5" android:scaleY="0.5">
        <path android:fillColor="#F8FAFB" android:fillType="evenOdd" android:pathData="M0,-25 13,-27 34,-50 39,-19 37,-12 47,6 40,7 44,19 24,31 11,47 0,50Z M-0,-25 -13,-27 -34,-50 -39,-19 -37,-12 -47,6 -40,7 -44,19 -24,31 -11,47 -0,50Z M21,-25 31,-38 33,-19Z M-21,-25 -31,-38 -33,-19Z M9,3 14,-4 26,-8 21,1 13,2.4 16.5,32 14.5,38Z M-9,3 -14,-4 -26,-8 -21,1 -13,2.4 -16.5,32 -14.5,38Z M0,29 7.5,29 8,33 2.5,39 0,39Z M-0,29 -7.5,29 -8,33 -2.5,39 -0,39Z" />
    </group>
</vector>
