<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only to load the bundle from Metro. The app itself is offline. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
