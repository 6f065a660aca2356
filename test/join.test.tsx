import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseAddress, parseInvitation } from '@/lib/invitation';

import { BOX_ADDRESS, BOX_FINGERPRINT, FakeBox, refuseRequest } from './fakes/box';
import { createFakeServices, pressButton, renderApp } from './support/render';

const LINK = `tabuh://join?address=${encodeURIComponent(BOX_ADDRESS)}&code=K7M4Q9XD&fingerprint=${BOX_FINGERPRINT}`;

async function scanCode(text: string) {
  await pressButton('Scan the QR code');
  await fireEvent.changeText(await screen.findByTestId('scanner'), text);
}

test('a denied camera leads to manual entry', async () => {
  const box = new FakeBox();
  const services = createFakeServices(box);
  services.scanner.requestPermission.mockResolvedValue(false);
  await renderApp(box, '/', { services, enrolls: false });

  await pressButton('Scan the QR code');

  expect(await screen.findByLabelText('TV box address')).toHaveDisplayValue('tabuh.local:8443');
});

test('a site that was set up since the last session opens at Home', async () => {
  const box = new FakeBox();
  const { box: site } = box.session;
  box.session = { ...box.session, box: { ...site, name: '' } };
  await renderApp(box, '/');
  await screen.findByText("Let's begin");

  box.session = { ...box.session, box: site };
  await act(async () => box.emitEvent('content:changed', { entity: 'Box', id: site.id }));

  expect(await screen.findByText('On the TV now')).toBeOnTheScreen();
});

test('a QR code that is not an invitation is reported', async () => {
  await renderApp(new FakeBox(), '/', { enrolls: false });

  await scanCode('https://example.org');

  expect(await screen.findByText('That is not a Tabuh QR code.')).toBeOnTheScreen();
});

test.each([
  ['join_code_expired', /has expired/],
  ['join_code_used', /already been used/],
] as const)('%s is explained', async (code, expectedText) => {
  const box = new FakeBox();
  box.addRoute('post', '/join', () => refuseRequest(code));
  await renderApp(box, '/', { enrolls: false });

  await scanCode(LINK);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an unreachable box asks for the site's Wi-Fi", async () => {
  const box = new FakeBox();
  box.isReachable = false;
  await renderApp(box, '/', { enrolls: false });

  await scanCode(LINK);

  expect(await screen.findByText(/cannot be reached.*Wi-Fi/)).toBeOnTheScreen();
});

test('a retried join sends the same nonce', async () => {
  const box = new FakeBox();
  box.addRoute('post', '/join', () => refuseRequest('service_unavailable'));
  await renderApp(box, '/', { enrolls: false });
  await scanCode(LINK);
  await screen.findByText(/not ready/);

  await scanCode(LINK);
  await screen.findByText(/not ready/);

  const [first, second] = box.findRequests('post', '/join');
  expect(second?.body.nonce).toEqual(first?.body.nonce ?? 'missing');
});

test('a repeated PIN that differs starts the set-up again', async () => {
  await renderApp(new FakeBox(), '/', { enrolls: false });
  await scanCode(LINK);

  for (const digit of '111111222222') await pressButton(digit);

  expect(await screen.findByText('The PINs differ. Please start again.')).toBeOnTheScreen();
});

test('an invitation is found inside a forwarded message', () => {
  expect(parseInvitation(`[10/1] Haji: sila sertai\n${LINK}\nTerima kasih`)).toEqual({
    code: 'K7M4Q9XD',
    fingerprint: BOX_FINGERPRINT,
    addresses: [BOX_ADDRESS],
  });
});

test.each([
  [' 192.168.1.20 ', BOX_ADDRESS],
  ['https://Tabuh.local:9000/', 'tabuh.local:9000'],
  ['١٩٢.١٦٨.١.٢٠', BOX_ADDRESS],
  ['192.168.1.20:99999', null],
  ['two words', null],
])('the address %j is read as %j', (text, expected) => {
  expect(parseAddress(text)).toBe(expected);
});
