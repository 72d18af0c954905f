import { firstRun } from "./scenes/firstRun";
import { managing } from "./scenes/managing";
import { paper } from "./scenes/paper";
import { reading } from "./scenes/reading";
import { settings } from "./scenes/settings";

/** Every screen and state, for the screenshots and the accessibility test. */
export const TOURS = [paper, reading, managing, firstRun, settings];
