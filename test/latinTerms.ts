/** Names, units and abbreviations that Thai writes in Latin letters. */
export const LATIN_TERMS_PATTERN =
  /\b(\w+@example\.com|Tonkla|Wi-?Fi|SSID|LED|CSV|Excel|UTC|pH|EC|VPD|DLI|lux|klx|kPa|dBm|mS|cm|mol)\b/g;
