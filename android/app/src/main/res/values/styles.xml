<resources>
    <!-- Light in dark mode too, as the screens are, so that the system's pickers match them. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="colorAccent">@color/ink</item>
    </style>
</resources>
