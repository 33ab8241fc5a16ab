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
