import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, getAuth, inMemoryPersistence, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { App } from '../App';
import { createFirebaseClients } from '../firebase/createFirebaseClients';
import { createFakeDevice } from './createFakeDevice';

export const { addBookingFromNow, createSchool, getBillingEndpoint, listEmails, PASSWORD, setMailboxUnknown } =
  globalThis.backend;

function createEmulatorClients() {
  const firebase = createFirebaseClients({
    options: { apiKey: 'test', projectId: process.env.GCLOUD_PROJECT },
    persistence: inMemoryPersistence,
  });
  const [firestoreHost, firestorePort] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const functionsUrl = new URL(process.env.FUNCTIONS_URL);
  connectAuthEmulator(firebase.auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, firestoreHost, Number(firestorePort));
  connectFunctionsEmulator(firebase.functions, functionsUrl.hostname, Number(functionsUrl.port));
  return firebase;
}

/** Closes the app as the phone would. What it has stored stays. */
export async function closeApp() {
  if (!screen.isDetached) {
    await screen.unmountAsync();
  }
  for (const app of getApps()) {
    // The SDK shares one in-memory persistence among all its apps.
    await signOut(getAuth(app));
    await deleteApp(app);
  }
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
});

/** Returns the { firebase, device } of a phone on which `member` is signed in, unless that is null. */
export async function createPhone(member, deviceOptions) {
  const firebase = createEmulatorClients();
  if (member) {
    await signInWithEmailAndPassword(firebase.auth, member.email, member.password);
  }
  return { firebase, device: createFakeDevice(deviceOptions) };
}

/** Renders the whole app against the emulators, signed in as `member` unless that is null. Returns its fake device. */
export async function renderApp(member, deviceOptions = {}) {
  const { firebase, device } = await createPhone(member, deviceOptions);
  if (deviceOptions.isOffline) {
    await disableNetwork(firebase.firestore);
  }
  render(<App firebase={firebase} device={device} />);
  await screen.findAllByRole('heading');
  return device;
}

/** Returns a school with one aircraft, and a current pilot who can sign in. */
export async function createSchoolWithPilot(fields) {
  const school = await createSchool(fields);
  return { school, aircraft: await school.addAircraft(), pilot: await school.addPilot({ password: PASSWORD }) };
}

export function addInstructor(school) {
  return school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz', password: PASSWORD });
}

function isInSheet(element) {
  return Boolean(element) && (element.props.role === 'dialog' || isInSheet(element.parent));
}

/** The handler's promise is not returned to act(), which would hold back every render until a request has finished. */
function pressTopmost(elements) {
  return act(async () => {
    fireEvent.press(elements.findLast(isInSheet) ?? elements.at(-1));
  });
}

/** Presses the topmost element with this text, once there is one. */
export async function pressText(text) {
  await pressTopmost(await screen.findAllByText(text));
}

/** Presses the topmost element with this accessibility label, once there is one. Every Button has one. */
export async function pressLabel(label) {
  await pressTopmost(await screen.findAllByLabelText(label));
}

export async function fillField(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}

export async function openFromMore(title) {
  await pressText('More');
  await pressText(title);
}

export function waitForEmailLink(address) {
  return waitFor(async () => (await listEmails(address)).at(-1).link);
}

export function waitForBooking(school, bookingId, expectedFields) {
  return waitFor(async () => expect(await school.readRecord('bookings', bookingId)).toMatchObject(expectedFields));
}
