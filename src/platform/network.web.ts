/** Browsers close their sockets when the network changes. */
export const onNetworkSwitch = () => (): void => {};
