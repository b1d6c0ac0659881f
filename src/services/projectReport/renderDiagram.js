import {
  DIAGRAM_WIDTH,
  drawInverterBranch,
  drawSupply,
} from '../drawings/singleLine/drawSingleLine';
import { getEntryName } from '../catalog/entry';
import { joinParts } from '../i18n/joinParts';
import { getAcOutput } from '../projects/systemModel';
import {
  describeCable,
  describePhaseCount,
  describeRoofFaces,
  describeStrings,
  describeSupply,
  getInputName,
  getMainFuseName,
} from '../projects/text/describeParts';
import { html } from '../reports/html';
import { renderPicture } from '../reports/renderPicture';
import { renderSection } from '../reports/reportParts';

/** A drawing cannot break across pages, so further inputs continue in the next one. */
const MAX_INPUTS_PER_DRAWING = 12;

function formatRating(ratingA, i18n) {
  return ratingA === null ? '?\u00a0A' : i18n.formatQuantity(ratingA, 'A');
}

function describeInput(system, inverter, input, i18n) {
  const isMicro = inverter.topology === 'micro';
  return {
    name: isMicro ? null : getInputName(inverter, input, i18n),
    title: describeStrings(inverter, [input], i18n),
    subtitle: joinParts([
      describeRoofFaces(input, i18n),
      inverter.optimizer?.model,
      input.module.model,
    ]),
    fuseLabel: isMicro || input.fuseA === null ? null : formatRating(input.fuseA, i18n),
    cableLabel: isMicro ? null : describeCable(inverter.dcCable, system.standard, i18n),
  };
}

function describeOutput({ standard, supply }, inverter, i18n) {
  const { voltageV, phaseNumbers } = getAcOutput(inverter, supply);
  const phases =
    supply.phaseCount === 1
      ? describePhaseCount(1, i18n)
      : phaseNumbers.map((number) => `L${number}`).join('–');
  return {
    cableLabel: joinParts([
      inverter.acCable.conductor,
      describeCable(inverter.acCable, standard, i18n),
    ]),
    circuitLabel: joinParts([i18n.formatQuantity(voltageV, 'V', { decimals: 0 }), phases]),
    breakerLabel: formatRating(inverter.breakerA, i18n),
  };
}

function describeBranches(system, inverter, { title: name, nodes }, i18n) {
  const rating = nodes.find((node) => node.stage === 'inverter').title;
  const title = joinParts([name, getEntryName(inverter.equipment), rating]);
  const inputs = inverter.inputs.map((input) => describeInput(system, inverter, input, i18n));
  const output = describeOutput(system, inverter, i18n);
  return Array.from({ length: Math.ceil(inputs.length / MAX_INPUTS_PER_DRAWING) }, (_, index) => ({
    title,
    inputs: inputs.slice(index * MAX_INPUTS_PER_DRAWING, (index + 1) * MAX_INPUTS_PER_DRAWING),
    output: index === 0 ? output : null,
    nodes: index === 0 ? nodes : [],
  }));
}

function describeGridConnection({ standard, supply }, { title, status }, i18n) {
  return {
    title,
    subtitle: describeSupply(supply, i18n),
    hasMainBreaker: standard === 'nec',
    mainDeviceLabel: `${getMainFuseName(standard, i18n)} ${formatRating(supply.mainFuseA, i18n)}`,
    status,
  };
}

/** @param {object} chain The result of describeChain. */
export function renderDiagram(system, chain, i18n) {
  const branchPictures = system.inverters
    .flatMap((inverter, index) => describeBranches(system, inverter, chain.branches[index], i18n))
    .map((branch, index) => ({
      description: branch.title,
      draw: ({ palette }) => drawInverterBranch({ palette, branch, isFirst: index === 0 }),
    }));
  const supply = describeGridConnection(system, chain.supplyNode, i18n);
  const supplyPicture = {
    description: supply.title,
    draw: ({ palette }) => drawSupply({ palette, supply }),
  };
  return renderSection(i18n.t('projectReport.diagram.title'), [
    [...branchPictures, supplyPicture].map((picture) => renderPicture(picture, DIAGRAM_WIDTH)),
    html`<p class="note">${i18n.t('projectReport.diagram.note')}</p>`,
  ]);
}
