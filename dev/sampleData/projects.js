import {
  buildInput,
  buildInverter,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildUsSystem,
} from './systemBuilders';

function createLocation(name, region, countryCode, [latitude, longitude]) {
  return { name, region, countryCode, latitude, longitude };
}

/** One project per state: passing, with a value missing, without a system, and failing. */
function listSampleProjects() {
  return [
    {
      name: 'Miller residence',
      client: 'Dana Miller',
      address: '418 Alder Street',
      location: createLocation('Sacramento', 'California', 'US', [38.58, -121.49]),
      system: buildUsSystem(),
    },
    {
      name: 'Farm and workshop',
      client: 'Hof Brandt',
      address: 'Am Mühlbach 3',
      location: createLocation('Freiburg', 'Baden-Württemberg', 'DE', [48, 7.85]),
      system: buildSystem({
        supply: { phaseCount: 3, voltageV: 400, mainFuseA: null },
        inverters: [
          buildOptimizerInverter(),
          buildMicroBranch({
            phaseNumber: 2,
            inputs: [buildInput({ moduleCount: 8, tiltDeg: 15, azimuthDeg: 225 })],
          }),
        ],
      }),
    },
    { name: 'Carport', client: 'Bakkerij Smit' },
    {
      name: 'Garage roof',
      client: 'Familie de Vries',
      address: 'Lindelaan 12',
      notes: 'Scaffolding on the east side. The cable runs through the crawl space.',
      location: createLocation('Utrecht', null, 'NL', [52.09, 5.12]),
      system: buildSystem({ inverters: [buildInverter({ acCable: { crossSectionMm2: 6 } })] }),
    },
  ];
}

export async function addSampleProjects({ stores }) {
  for (const project of listSampleProjects()) {
    await stores.projects.getState().createRecord(project);
  }
}
