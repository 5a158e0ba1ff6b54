@rem npm scripts start with "exec" so that signals reach Node. This file gives cmd.exe that command.
@%*
