import { textTasks, type TextTasks } from "./textTasks";

/** A phone runs the tasks on the interface's thread, and a browser in a worker. */
export async function loadTextTasks(): Promise<TextTasks> {
  return textTasks;
}
