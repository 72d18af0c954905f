// Only the image viewer has gestures in a browser, and it loads the library with its own root.
export { View as GestureRoot } from "react-native";
