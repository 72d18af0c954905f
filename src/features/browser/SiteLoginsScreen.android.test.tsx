// Runs the same cases under the Android preset.
import "./SiteLoginsScreen.test";
