import { useState, type ReactNode } from 'react';

import { LoadingView } from '../../shared/components/LoadingView';
import { ScannerView } from './ScannerView';
import { TypedCodeView } from './TypedCodeView';
import { useCameraAccess } from './useCameraAccess';
import { useProvisioning } from './useProvisioning';

export function ProvisioningScreen(): ReactNode {
  const provisioning = useProvisioning();
  const { status, requestPermission } = useCameraAccess();
  const [isTyping, setIsTyping] = useState(false);

  function toggleInputMethod(): void {
    provisioning.clearError();
    setIsTyping(!isTyping);
  }

  if (status === 'loading') {
    return <LoadingView isFullScreen />;
  }
  if (status === 'unavailable') {
    return <TypedCodeView provisioning={provisioning} />;
  }
  if (isTyping) {
    return <TypedCodeView provisioning={provisioning} onUseCamera={toggleInputMethod} />;
  }
  return (
    <ScannerView
      provisioning={provisioning}
      permission={status}
      onRequestPermission={requestPermission}
      onTypeCode={toggleInputMethod}
    />
  );
}
