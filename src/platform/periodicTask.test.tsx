import { BackgroundTaskResult } from "expo-background-task";
import scheduler from "expo-background-task/build/ExpoBackgroundTaskModule";
import taskManager from "expo-task-manager/build/ExpoTaskManager";
import { definePeriodicTask } from "./periodicTask";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
// Only the native halves are replaced, so the libraries' own JavaScript runs.
jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager/build/ExpoTaskManager", () => {
  const listeners = [];
  return {
    __expo_module_name__: "ExpoTaskManager",
    listeners,
    addListener: (_, listener) => listeners.push(listener),
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  };
});

const runAsSystem = (taskName) =>
  taskManager.listeners[0]({ executionInfo: { eventId: "1", taskName } });

test("asks for the shortest interval, in minutes", async () => {
  await definePeriodicTask("news", async () => {})();
  expect(scheduler.registerTaskAsync).toHaveBeenCalledWith("news", {
    minimumInterval: 15,
  });
});

test("runs with no screen, and tells the system how it went", async () => {
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce("lost");
  definePeriodicTask("news", work);
  await runAsSystem("news");
  await runAsSystem("news");
  expect(
    taskManager.notifyTaskFinishedAsync.mock.calls.map(([, end]) => end.result),
  ).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Failed]);
});
