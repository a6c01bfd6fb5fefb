<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:type="radial"
    android:centerY="0.45"
    android:gradientRadius="42%p"
    android:startColor="#1B4746"
    android:endColor="@color/bootsplash_background" />
</shape>
