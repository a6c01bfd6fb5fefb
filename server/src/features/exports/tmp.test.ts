import { writeFile } from 'node:fs/promises';
import { test } from 'vitest';
import { createShow, uploadPhoto } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
const server = await startTestServer();
test('x', async () => {
 const user = await server.createUser();
 await createShow(user, { artistName: 'Low', venueName:'', city:'', date: '2005-01-01', datePrecision: 'year', visibility: 'private', designSeed: 1 });
 const s = await createShow(user, { artistName: 'Sigur Rós', supportingArtists: ['Amiina'], venueName: 'Paradiso', city: 'Amsterdam', date: '2019-07-04', setlistId: '1a2b3c4d', setlistUrl:'https://www.setlist.fm/setlist/sigur-ros/2019/paradiso-1a2b3c4d.html', stars: 4, review: '=The bow.\nThe lights.', kind: 'repeat', photoKey: await uploadPhoto(user) });
 await user.api.put('/favorites').send({ showIds: [null, null, s.id, null], updatedAt: new Date() });
 await writeFile('test/fixtures/export-v1.zip', (await user.api.get('/account/export').responseType('blob').expect(200)).body);
});
