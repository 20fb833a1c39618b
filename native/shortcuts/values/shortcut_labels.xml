<resources>
  <string name="shortcut_log">Log something</string>
  <string name="shortcut_scan">Scan barcode</string>
  <string name="shortcut_train">Start workout</string>
</resources>
