<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Shown until the first screen is drawn. -->
        <item name="android:windowBackground">@color/background</item>
        <!-- Text cursors, selection handles and the picker's dialog. -->
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
