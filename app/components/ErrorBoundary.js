import PropTypes from 'prop-types';
import { Component } from 'react';
import EmptyState from './EmptyState';

/** Keeps a fault in one screen from taking down the others, or the alerts behind them. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <EmptyState
        icon="alert-octagon"
        tone="critical"
        title="This screen could not be shown"
        message={`If it happens again, tell whoever runs your server: ${error.message}`}
        action={{ label: 'Try again', onPress: () => this.setState({ error: null }) }}
      />
    );
  }
}

ErrorBoundary.propTypes = { children: PropTypes.node };
