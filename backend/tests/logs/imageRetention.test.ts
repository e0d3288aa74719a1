import dayjs from 'dayjs';
import { expect, it } from 'vitest';
import { createOrganisation } from '../../../test/support/factories';
import { createCapture } from '../../../test/support/logFactories';
import { Organisation } from '../../src/models/accounts';
import { Image } from '../../src/models/logs';
import { deleteExpiredImages } from '../../src/services/logs/imageRetention';
import { createLogFixtures } from '../support/logs';
import { backend, setUpBackend } from '../support/testBackend';

setUpBackend();

async function createImages({ imageRetentionDays, ageDays, imageCount = 1 }) {
  const { id: orgId } = await (await createOrganisation()).update({ imageRetentionDays });
  const image = {
    orgId,
    content: Buffer.from('image'),
    thumbnail: Buffer.from('thumbnail'),
    createdAt: dayjs().subtract(ageDays, 'days').toDate(),
  };
  await Image.bulkCreate(Array(imageCount).fill(image));
  return { where: { orgId } };
}

it.each([
  { imageRetentionDays: 30, ageDays: 31, expectedCount: 0 },
  { imageRetentionDays: 30, ageDays: 29, expectedCount: 1 },
  { imageRetentionDays: null, ageDays: 3000, expectedCount: 1 },
])(
  'keeps $expectedCount images aged $ageDays days when imageRetentionDays is $imageRetentionDays',
  async ({ expectedCount, ...fields }) => {
    const imageQuery = await createImages(fields);

    await deleteExpiredImages(backend.context);

    expect(await Image.count(imageQuery)).toBe(expectedCount);
  },
);

it("does not apply one organisation's setting to another", async () => {
  await createImages({ imageRetentionDays: 7, ageDays: 31 });
  const imageQuery = await createImages({ imageRetentionDays: 90, ageDays: 31 });

  await deleteExpiredImages(backend.context);

  expect(await Image.count(imageQuery)).toBe(1);
});

it('deletes several batches while another node does the same', async () => {
  const imageQuery = await createImages({ imageRetentionDays: 7, ageDays: 8, imageCount: 1600 });

  await Promise.all([deleteExpiredImages(backend.context), deleteExpiredImages(backend.context)]);

  expect(await Image.count(imageQuery)).toBe(0);
});

it("keeps a capture's row without its image", async () => {
  const { property, entrance, getLog } = await createLogFixtures();
  await createCapture(entrance);
  await Image.update({ createdAt: new Date('2020-01-01') }, { where: { orgId: property.orgId } });
  await Organisation.update({ imageRetentionDays: 7 }, { where: { id: property.orgId } });

  await deleteExpiredImages(backend.context);

  expect((await getLog('captures')).body.items).toMatchObject([
    { cameraName: 'Porch', imageUrl: null, thumbnailUrl: null },
  ]);
});
