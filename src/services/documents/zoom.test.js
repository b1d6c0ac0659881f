import { MAX_ZOOM, transformImage } from './zoom';

const LAYOUT = { viewport: { width: 400, height: 600 }, aspectRatio: 1 };
const FITTED = { zoom: 1, x: 0, y: 0 };

describe('transformImage', () => {
  it('keeps the point under the focus stationary', () => {
    const step = { scale: 3, focus: { x: 300, y: 250 } };

    expect(transformImage(FITTED, step, LAYOUT)).toEqual({ zoom: 3, x: -200, y: 100 });
  });

  it('stops a drag at the edges of the image', () => {
    const step = { shift: { x: 1000, y: -1000 } };

    expect(transformImage({ ...FITTED, zoom: 2 }, step, LAYOUT)).toEqual({
      zoom: 2,
      x: 200,
      y: -100,
    });
  });

  it('centers the image when zoomed out fully', () => {
    expect(transformImage({ zoom: 3, x: 200, y: 100 }, { scale: 0.1 }, LAYOUT)).toEqual(FITTED);
  });

  it('limits the zoom to MAX_ZOOM', () => {
    expect(transformImage(FITTED, { scale: 100 }, LAYOUT).zoom).toBe(MAX_ZOOM);
  });
});
