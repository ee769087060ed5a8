<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/petrol" />
    <foreground android:drawable="@drawable/wolf" />
    <monochrome android:drawable="@drawable/wolf_stencil" />
</adaptive-icon>
