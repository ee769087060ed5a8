<!-- Made by npm run assets. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="54" android:scaleX="0.5" android:scaleY="0.5">
        <path android:fillColor="#CDE6EF" android:fillType="evenOdd" android:pathData="M0,-25 13,-27 34,-50 39,-19 37,-12 47,6 40,7 44,19 24,31 11,47 0,50Z M-0,-25 -13,-27 -34,-50 -39,-19 -37,-12 -47,6 -40,7 -44,19 -24,31 -11,47 -0,50Z" />
        <path android:fillColor="#8FC3D5" android:fillType="evenOdd" android:pathData="M13,-27 34,-50 39,-19 37,-12Z M-13,-27 -34,-50 -39,-19 -37,-12Z" />
        <path android:fillColor="#F8FAFB" android:fillType="evenOdd" android:pathData="M0,-25 13,-27 37,-12 26,-8 14,-4 9,3 15,35 11,47 0,50Z M-0,-25 -13,-27 -37,-12 -26,-8 -14,-4 -9,3 -15,35 -11,47 -0,50Z" />
        <path android:fillColor="#8FC3D5" android:fillType="evenOdd" android:pathData="M0,-25 7,-15 0,6Z M-0,-25 -7,-15 -0,6Z" />
        <path android:fillColor="#8FC3D5" android:fillType="evenOdd" android:pathData="M21,1 26,-8 37,-12 47,6 40,7Z M-21,1 -26,-8 -37,-12 -47,6 -40,7Z" />
        <path android:fillColor="#4F93AA" android:fillType="evenOdd" android:pathData="M9,3 21,1 15,35Z M-9,3 -21,1 -15,35Z" />
        <path android:fillColor="#8FC3D5" android:fillType="evenOdd" android:pathData="M21,1 24,31 11,47 15,35Z M-21,1 -24,31 -11,47 -15,35Z" />
        <path android:fillColor="#062B37" android:fillType="evenOdd" android:pathData="M21,-25 31,-38 33,-19Z M-21,-25 -31,-38 -33,-19Z" />
        <path android:fillColor="#062B37" android:fillType="evenOdd" android:pathData="M9,3 14,-4 26,-8 21,1Z M-9,3 -14,-4 -26,-8 -21,1Z" />
        <path android:fillColor="#062B37" android:fillType="evenOdd" android:pathData="M0,29 7.5,29 8,33 2.5,39 0,39Z M-0,29 -7.5,29 -8,33 -2.5,39 -0,39Z" />
    </group>
</vector>
