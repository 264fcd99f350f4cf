import { screen, waitFor } from '@testing-library/react-native';
import { createSchoolWithPilot, openFromMore, pressLabel, pressText, renderApp } from '../../../test/renderApp';

let school, pilot;

beforeEach(async () => {
  ({ school, pilot } = await createSchoolWithPilot());
});

describe('Import and export', () => {
  async function pickFile(text, size = text.length) {
    const device = await renderApp(school.admin);
    const file = {
      name: 'people.csv',
      size,
      readBase64: jest.fn().mockResolvedValue(Buffer.from(text).toString('base64')),
    };
    device.files.pickFile.mockResolvedValue(file);
    await openFromMore('Import');
    await pressLabel('Choose a file');
    return file;
  }

  it('imports the new members of a file and then invites them', async () => {
    await pickFile(`Name,Email\nMaya Chen,${pilot.email}\nLee Kim,${school.id}@example.com`);
    await pressLabel('Continue');

    await pressText('Leave out everyone already here');
    await pressLabel('Import 1 person');
    await pressLabel('Invite everyone');
    await pressLabel('Send 1 invite');

    expect(await screen.findByText('1 invite sent')).toBeOnTheScreen();
  });

  it('fills in a member who is already here', async () => {
    await pickFile(`Name,Email,Phone\nMaya Chen,${pilot.email},555-0142`);
    await pressLabel('Continue');

    await pressText('Fill in their empty fields');
    await pressLabel('Import 1 person');
    await screen.findByText('1 person imported');

    expect(await school.readRecord('members', pilot.id)).toMatchObject({ phone: '555-0142' });
  });

  it('asks for the header row of a file that has none', async () => {
    await pickFile('Lee Kim,Student\nOmar Haddad,Pilot');

    await pressText('No header row');
    await pressText('Name');
    await pressText('Column 1');
    await screen.findByText('From “Column 1”');
    await pressLabel('Continue');

    expect(await screen.findByLabelText('Import 2 people')).toBeOnTheScreen();
  });

  it('lets the admin choose the name column when no header matches', async () => {
    await pickFile('Aviator,Email\nLee Kim,lee@example.com');
    await screen.findByText("We couldn't find a name column");

    await pressText('Name');
    await pressText('Aviator');
    await screen.findByText('From “Aviator”');
    await pressLabel('Continue');

    expect(await screen.findByText('Row 2 · Lee Kim')).toBeOnTheScreen();
  });

  it('refuses a file past the limit without reading it', async () => {
    const file = await pickFile('', 6 * 1024 * 1024);

    await screen.findByText('This file is larger than 5 MB');
    expect(file.readBase64).not.toHaveBeenCalled();
  });

  it('shares the member export', async () => {
    const device = await renderApp(school.admin);
    await openFromMore('Export');

    await pressLabel('Share people as CSV');

    await waitFor(() =>
      expect(device.files.shareCsv).toHaveBeenCalledWith(
        expect.objectContaining({ text: expect.stringContaining(pilot.email) }),
      ),
    );
  });
});
