// Runs the same cases under the Android preset.
import "./IncomingShareScreen.test";
