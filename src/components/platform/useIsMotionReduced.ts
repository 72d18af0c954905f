export { useReducedMotion as useIsMotionReduced } from "react-native-reanimated";
