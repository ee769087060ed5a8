<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/petrol" />
    <item android:drawable="@drawable/wolf" android:width="288dp" android:height="288dp" android:gravity="center" />
</layer-list>
