<?xml version="1.0" encoding="utf-8"?>
<!-- Each link only opens a screen or fills in the composer. The user's tap saves or starts. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.START_EXERCISE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://train" />
    </intent>
  </capability>

  <capability android:name="actions.intent.RECORD_FOOD_OBSERVATION">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach/{draft}" />
      <parameter
        android:name="foodObservation.aboutFood.name"
        android:key="draft"
        android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach" />
    </intent>
  </capability>

  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach/{draft}" />
      <parameter
        android:name="thing.name"
        android:key="draft"
        android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach" />
    </intent>
  </capability>

  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach/{draft}" />
      <parameter
        android:name="thing.name"
        android:key="draft"
        android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="chalkline://coach" />
    </intent>
  </capability>

  <shortcut
    android:icon="@drawable/shortcut_log"
    android:shortcutId="log"
    android:shortcutShortLabel="@string/shortcut_log">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="chalkline://coach"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_scan"
    android:shortcutId="scan"
    android:shortcutShortLabel="@string/shortcut_scan">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="chalkline://scan"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_train"
    android:shortcutId="train"
    android:shortcutShortLabel="@string/shortcut_train">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="chalkline://train"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
</shortcuts>
