import {
  Fragment,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';

/** Sets what the nearest `PortalHost` shows; null outside any host. */
export const PortalContext = createContext<((content: ReactNode) => void) | null>(null);

/** Renders `children`, then the content of the one `Portal` among their descendants. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  return (
    <>
      <PortalContext value={setContent}>{children}</PortalContext>
      {content}
    </>
  );
}

/** Renders `children` in the nearest `PortalHost`, where they get the host's contexts. */
export function Portal({ children }: { children: ReactNode }): null {
  const setContent = use(PortalContext);
  const key = useId();
  useLayoutEffect(() => {
    setContent?.(<Fragment key={key}>{children}</Fragment>);
    return () => setContent?.(null);
  }, [setContent, key, children]);
  return null;
}
