import { spacing } from '../../shared/theme/metrics';
import { textVariants } from '../../shared/theme/typography';
import { createStyleHook } from '../../shared/theme/useTheme';

export const useProvisioningStyles = createStyleHook(({ colors }) => ({
  scanner: { flex: 1, backgroundColor: colors.cameraBackdrop },
  scannerContent: { flexGrow: 1 },
  cameraScrim: { backgroundColor: colors.cameraScrim },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
  },
  scanFrame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  scanFrameIcon: { position: 'absolute' },
  codeInput: { ...textVariants.title, letterSpacing: 1, textAlign: 'center' },
}));
