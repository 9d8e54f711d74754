import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { createSqlJsConnection } from "@/testing/sqlJsConnection";
import { createTestServices } from "@/testing/testServices";

it("opens on Retry after the database failed to open", async () => {
  const openSqlConnection = jest
    .fn(createSqlJsConnection)
    .mockRejectedValueOnce(new Error("disk I/O error"));
  render(<App services={createTestServices({ openSqlConnection })} />);

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Which language are you learning?")).toBeOnTheScreen();
});
