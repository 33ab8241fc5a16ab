import { act, fireEvent, screen } from "@testing-library/react-native";
import { Problem } from "@/core/problems";
import { useAction } from "@/src/hooks/useAction";
import { renderScreen } from "@/src/testing/renderScreen";
import { confirm } from "@/store/feedback";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

test("a lost connection offers a retry with the same input", async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new Problem("unreachable"))
    .mockResolvedValue(undefined);
  function Sender() {
    const { run } = useAction<string>(send);
    return <Button label="Send" onPress={() => run("first try")} />;
  }
  renderScreen(<Sender />);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  expect(await screen.findByText("No connection to the server.")).toBeTruthy();
  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Retry" })),
  );
  expect(send.mock.calls).toEqual([["first try"], ["first try"]]);
});

test("a question asked over a sheet shows once and gives its answer", async () => {
  renderScreen(<Sheet open title="Member" onClose={() => {}} />);
  let answer;
  act(
    () => void (answer = confirm({ title: "Remove?", confirmLabel: "Remove" })),
  );
  expect(screen.getAllByText("Remove?")).toHaveLength(1);
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));
  expect(await answer).toBe(true);
});

test("a second tap on the same spot is dropped, but not one elsewhere, later or on a stepper", () => {
  jest.useFakeTimers();
  const pressed = [];
  renderScreen(
    <>
      {["First", "Next", "Step"].map((label) => (
        <Button
          key={label}
          label={label}
          repeatable={label === "Step"}
          onPress={() => pressed.push(label)}
        />
      ))}
    </>,
  );
  const tap = (name, pageY) =>
    fireEvent.press(screen.getByRole("button", { name }), {
      nativeEvent: { pageX: 100, pageY },
    });
  tap("First", 100);
  act(() => jest.advanceTimersByTime(400));
  tap("Next", 110);
  tap("Step", 300);
  tap("Step", 300);
  act(() => jest.advanceTimersByTime(100));
  tap("Next", 110);
  expect(pressed).toEqual(["First", "Step", "Step", "Next"]);
  jest.useRealTimers();
});
