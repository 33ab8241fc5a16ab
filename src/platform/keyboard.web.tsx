// The browser shrinks the page for its keyboard.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from "react";
export { ScrollView as FormScroll } from "react-native";
