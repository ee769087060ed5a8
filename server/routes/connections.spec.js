import { connect } from 'node:net'
import { text } from 'node:stream/consumers'

import { makePhoto } from '../../test/photos.js'
import { outcome, testServer } from '../../test/server/fixtures.js'

const requestFor = (path, connection = 'keep-alive') =>
  `GET ${path} HTTP/1.1\r\nHost: x\r\nConnection: ${connection}\r\n\r\n`

const connectTo = ({ url }) => connect(new URL(url).port, '127.0.0.1')

it('answers a few pipelined requests in order', async () => {
  const socket = connectTo(await testServer())
  const paths = Array(10).fill(['/health', '/lost', '/reports']).flat()
  socket.write(paths.map(path => requestFor(path)).join('') + requestFor('/health', 'close'))

  const statuses = (await text(socket)).match(/(?<=HTTP\/1.1 )\d+/g)
  expect(statuses).toEqual([...Array(10).fill(['200', '404', '200']).flat(), '200'])
})

it('loads one photo, not 800, for a client that pipelines that many', async () => {
  const server = await testServer()
  const { id } = await server.report({ photo: await makePhoto() })
  const read = jest.spyOn(server.store.photos, 'read')
  const socket = connectTo(server).on('error', () => {})
  socket.write(requestFor(`/reports/${id}/photo`).repeat(800))

  await new Promise(closed => socket.resume().once('close', closed))
  expect(read).toHaveBeenCalledTimes(1)
  expect(outcome(await server.get('/health'))).toBe('200')
})
