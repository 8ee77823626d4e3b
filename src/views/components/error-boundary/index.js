import { Component } from 'react'

import DrawingFailure from './drawing-failure'

// A screen that throws takes only the screens with it. The store lives outside React, so sound and saving go on.
export default class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  render () {
    if (!this.state.hasFailed) return this.props.children
    return <DrawingFailure onRetry={() => this.setState({ hasFailed: false })} />
  }
}
