import PropTypes from 'prop-types'
import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { withAlpha } from '@styles'

import { curveOf, curvePath } from './geometry'

export { EDGE_DB, curveOf, curvePath, yOfDb } from './geometry'

// A setting's curve at the size of an icon. It is SVG because a browser allows only a few WebGL canvases.
function EqualiserCurve ({ bands, colour, width = 26, height = 16 }) {
  const path = curvePath(curveOf(bands).filter((_, index) => index % 4 === 0), width, height)
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={`${path}V${height / 2}H0Z`} fill={withAlpha(colour, 0.28)} />
      <Path d={path} fill='none' stroke={colour} strokeWidth={1.5} strokeLinejoin='round' />
    </Svg>
  )
}

EqualiserCurve.propTypes = {
  bands: PropTypes.arrayOf(PropTypes.number).isRequired,
  colour: PropTypes.string.isRequired
}

export default memo(EqualiserCurve)
