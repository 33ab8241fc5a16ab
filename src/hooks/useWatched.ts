/** Whether a screen follows what is on the device. One out of sight catches up when it is shown, so a save pays for one screen. */
export { useIsFocused as useWatched } from "expo-router";
